import { postSchema } from '@rally-roadbook/domain/posts.js';
import { Refusal } from '@rally-roadbook/domain/refusal.js';
import { dequal } from 'dequal/lite';
import { useRef } from 'react';
import { usePhotoAttachment } from '../../hooks/usePhotoAttachment.js';
import { usePublishedProgram } from '../../hooks/usePublishedProgram.js';
import { useSavingForm } from '../../hooks/useSavingForm.js';
import { newId } from '../../services/ids.js';
import { PhotoPreview } from '../chat/PhotoPreview.js';
import { PHOTO_SOURCES } from '../chat/photoSources';
import { Row } from '../layout/Row.js';
import { Button } from '../ui/Button.js';
import { FormField } from '../ui/FormField.js';
import { Sheet } from '../ui/Sheet.js';
import { SubmitButton } from '../ui/SubmitButton.js';
import { StopField } from './StopField.js';

export function PostSheet({ rallyId, onPost, onClose }) {
  const attachment = usePhotoAttachment();
  const { data: program } = usePublishedProgram(rallyId);
  const days = program?.days.filter(({ stops }) => stops.length > 0) ?? [];
  const lastTry = useRef(null);

  const form = useSavingForm({
    schema: postSchema,
    defaultValues: { text: '', stopId: null },
    fieldOf: { empty_post: 'text' },
    async save({ text, stopId }) {
      if (!text && !attachment.photo) throw new Refusal('empty_post');
      const post = { text, stopId, photoUrl: await attachment.upload() };
      // A try that timed out may have arrived. The same post keeps its id, and is stored once.
      if (!dequal(lastTry.current?.post, post)) lastTry.current = { post, clientId: newId() };
      await onPost({ ...post, clientId: lastTry.current.clientId }).catch((error) => {
        if (error.code === 'stop_not_published') form.setValue('stopId', null);
        throw error;
      });
      onClose();
    },
  });

  return (
    <Sheet
      title="New post"
      onClose={onClose}
      dirty={form.dirty || Boolean(attachment.photo)}
      footer={<SubmitButton form={form} icon="paper-plane" label="Post" />}
    >
      <FormField
        control={form.control}
        name="text"
        label="Your update"
        placeholder="What should the others know?"
        multiline
      />
      <PhotoPreview attachment={attachment} disabled={form.saving} />
      {!attachment.photo && (
        <Row wrap>
          {PHOTO_SOURCES.map(({ source, ...button }) => (
            <Button
              key={source}
              kind="secondary"
              compact
              {...button}
              onPress={() => attachment.pick(source)}
            />
          ))}
        </Row>
      )}
      {days.length > 0 && (
        <FormField control={form.control} name="stopId" as={StopField} days={days} />
      )}
    </Sheet>
  );
}
