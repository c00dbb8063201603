import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { addPost, UNSAFE_LINES } from '../support/content';
import { openApp } from '../support/phone';

function follow(name) {
  fireEvent.press(screen.getByRole('link', { name }), new Event('press', { cancelable: true }));
}

test('a post draws its headings, lists and pictures, and its links open their apps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const post = await addPost({
    body: [
      '## What to bring',
      '3. Your **birth certificate**\n4. Photo ID',
      'Before ![The folder](posts/folder.webp) after',
      '[Read more](https://example.com/licence) or [call us](tel:+18765550101).',
    ].join('\n\n'),
  });
  await openApp(`/post/${post.id}`);
  await screen.findByRole('heading', { name: 'What to bring' });
  for (const words of ['Your birth certificate', '4.', 'Before', 'The folder', 'after'])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.cacheKey)).toContain(
    'catalogue/posts/folder.webp',
  );

  follow('Read more');
  expect(openURL.mock.calls).toEqual([['https://example.com/licence']]);
  openURL.mockRejectedValue(new Error('No activity found'));
  follow('call us');
  await screen.findByText('No app here can open tel:+18765550101.');
});

test('HTML and unsafe links in a post stay text', async () => {
  const post = await addPost({ body: UNSAFE_LINES.join('\n\n') });
  await openApp(`/post/${post.id}`);
  for (const line of UNSAFE_LINES) await screen.findByText(line);
  expect(screen.queryByRole('link')).toBeNull();
});
