import { nameOrDeleted } from '@rally-roadbook/domain/chat/wording.js';
import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { dayOf, timeOf } from '../chat/chatTimes.js';
import { Row } from '../layout/Row.js';
import { Avatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { Photo } from '../ui/Photo.js';
import { Pill } from '../ui/Pill.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export const photoLabel = ({ authorName }) => `Photo by ${nameOrDeleted(authorName)}`;

export function PostCard({ post, onView, onDelete }) {
  const styles = useStyles();
  const author = nameOrDeleted(post.authorName);

  return (
    <Card flush role="article">
      {post.photoUrl && (
        <Touchable label={`Enlarge: ${photoLabel(post)}`} onPress={onView} style={styles.opener}>
          <Photo url={post.photoUrl} thumbnail style={styles.photo} />
        </Touchable>
      )}
      <View style={styles.words}>
        <Row gap="md">
          <Avatar name={post.authorName} photoUrl={post.authorPhotoUrl} />
          <View style={styles.author}>
            <Text variant="strong">{author}</Text>
            <Text variant="small" color="textSoft">
              {`${dayOf(post.createdAt, 'EEE d MMM')}, ${timeOf(post.createdAt)}`}
            </Text>
          </View>
          {onDelete && (
            <RoundButton icon="trash-can" label={`Delete post by ${author}`} onPress={onDelete} />
          )}
        </Row>
        {post.text && <Text selectable>{post.text}</Text>}
        {post.stopName && <Pill icon="location-dot" tone="info" label={post.stopName} />}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  opener: { outlineOffset: -3 },
  photo: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.well },
  words: { gap: space.md, padding: space.lg },
  author: { flex: 1 },
}));
