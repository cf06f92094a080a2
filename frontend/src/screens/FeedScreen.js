import { useState } from 'react';
import { PostList } from '../components/feed/PostList.js';
import { PostSheet } from '../components/feed/PostSheet.js';
import { EmptyState } from '../components/layout/EmptyState.js';
import { Page } from '../components/layout/Page.js';
import { ResourceView } from '../components/layout/ResourceView.js';
import { Button } from '../components/ui/Button.js';
import { useFeed } from '../hooks/useFeed.js';

export function FeedScreen({ rally }) {
  const feed = useFeed(rally.id);
  const [writing, setWriting] = useState(false);
  const newPost = {
    icon: 'camera',
    label: 'Post a photo or an update',
    onPress: () => setWriting(true),
  };

  return (
    <Page title="Photos and updates" subtitle={rally.name} scroll={false} width="form">
      <ResourceView resource={feed}>
        {(posts) =>
          posts.length > 0 || feed.hasOlder ? (
            <PostList feed={feed} rally={rally} action={newPost} />
          ) : (
            <EmptyState
              icon="images"
              title="No posts yet"
              message="Share a view, a good café or a word on the road ahead. Only members see it."
            >
              <Button {...newPost} />
            </EmptyState>
          )
        }
      </ResourceView>
      {writing && (
        <PostSheet rallyId={rally.id} onPost={feed.addPost} onClose={() => setWriting(false)} />
      )}
    </Page>
  );
}
