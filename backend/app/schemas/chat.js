import * as z from 'zod';
import { PUSH_TOPICS } from '#domain/chat/schemas.js';

const LARGEST_SEQ = 2 ** 31 - 1;
const LARGEST_PAGE = 200;

const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

// "?after=&limit=50" leaves `after` out.
const inQuery = (schema) =>
  z.preprocess((typed) => (typed === '' || typed == null ? undefined : Number(typed)), schema);

export const pageQuery = z.object({
  after: inQuery(wholeNumber('after', 0, LARGEST_SEQ).optional()),
  before: inQuery(wholeNumber('before', 0, LARGEST_SEQ).optional()),
  limit: inQuery(wholeNumber('limit', 1, LARGEST_PAGE).default(50)),
});

export const readMarkBody = z.object({ seq: wholeNumber('seq', 0, LARGEST_SEQ) });

export const topicsShape = z.object(
  Object.fromEntries(PUSH_TOPICS.map((topic) => [topic, z.boolean()])),
);
