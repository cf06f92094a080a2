import { Notice } from '../../ui/Notice.js';

/** Why a form was not saved. For a clash, `theirs` lists `[label, text]` of the other editor's values. */
export function SaveFailure({ failure, theirs = [] }) {
  if (!failure) return null;
  if (failure.code !== 'edit_clash') return <Notice tone="danger">{failure.message}</Notice>;
  const shortened = (text) => (text.length > 120 ? `${text.slice(0, 120)}…` : text);
  const values = theirs.map(([label, text]) =>
    text ? `${label} is now “${shortened(text)}”.` : `${label} is now empty.`,
  );
  return (
    <Notice tone="warning" icon="user-pen" title={failure.message}>
      {[...values, 'Save again to replace their change with yours.'].join(' ')}
    </Notice>
  );
}
