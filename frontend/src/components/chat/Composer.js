import { messageContent } from '@rally-roadbook/domain/chat/schemas.js';
import { useImperativeHandle, useRef } from 'react';
import { useBusyPress } from '../../hooks/useBusyPress.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useMessageDraft } from '../../hooks/useMessageDraft.js';
import { usePhotoAttachment } from '../../hooks/usePhotoAttachment.js';
import { queueMessage } from '../../stores/outboxStore.js';
import { makeStyles } from '../../theme/index.js';
import { Row } from '../layout/Row.js';
import { RoundButton } from '../ui/RoundButton.js';
import { TextField } from '../ui/TextField.js';
import { AddPhotoButton } from './AddPhotoButton.js';
import { MentionPicker } from './MentionPicker.js';
import { PhotoPreview } from './PhotoPreview.js';
import { useGrowingField } from './useGrowingField';

/** Writes to `conversation`. `ref.current.takeBack(message)` puts a refused one in the field again. */
export function Composer({ ref, conversation, members, onSent }) {
  const styles = useStyles();
  const input = useRef(null);
  const draft = useMessageDraft(conversation, members);
  const attachment = usePhotoAttachment();
  useLeaveGuard(!!attachment.photo);

  useImperativeHandle(ref, () => ({
    takeBack({ text, photoUrl }) {
      draft.setText([text, draft.text].filter(Boolean).join('\n'));
      if (photoUrl && !attachment.photo) attachment.setPhoto({ url: photoUrl });
      input.current.focus();
    },
  }));

  const text = draft.text.trim();
  const error = text ? messageContent.safeParse({ text }).error?.issues[0].message : undefined;
  const canSend = !error && !!(text || attachment.photo);

  function queue(photoUrl) {
    const content = { text, photoUrl, mentions: draft.mentions() };
    queueMessage(conversation.rallyId, { conversationId: conversation.id, ...content });
    draft.clear();
    attachment.remove();
    onSent();
  }

  // The preview says why an upload failed, and text and photo stay where they are.
  const [uploading, uploadAndQueue] = useBusyPress(() => attachment.upload().then(queue, () => {}));

  function send() {
    if (!canSend) return;
    if (attachment.photo) uploadAndQueue();
    else queue(null);
    input.current.focus();
  }

  function pick(member) {
    draft.pick(member);
    input.current.focus();
  }

  const [suggested] = draft.candidates;
  const growing = useGrowingField(input, draft.text, suggested ? () => pick(suggested) : send);

  return (
    <>
      <MentionPicker candidates={draft.candidates} onPick={pick} />
      <PhotoPreview attachment={attachment} disabled={uploading} />
      <Row style={styles.row}>
        <AddPhotoButton attachment={attachment} disabled={uploading} />
        <TextField
          ref={input}
          label="Message"
          hideLabel
          placeholder="Write a message"
          multiline
          readOnly={uploading}
          error={error}
          style={styles.field}
          inputStyle={styles.input}
          {...draft.field}
          {...growing}
        />
        <RoundButton
          kind="primary"
          icon="paper-plane"
          label="Send"
          size={50}
          busy={uploading}
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { marginLeft: -space.sm },
  field: { flex: 1 },
  input: { minHeight: 0, maxHeight: 140, alignSelf: 'center' },
}));
