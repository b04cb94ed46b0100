import type {Comment} from '@inkleaf/model/entities';
import {isRightToLeft} from '@inkleaf/model/isRightToLeft';
import {findMentions} from '@inkleaf/model/mentions';
import {Text as NativeText} from 'react-native';
import Hyperlink from 'react-native-hyperlink';
import {openExternalUrl} from '../../components/openExternalUrl';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useEntities} from '../../hooks/useEntities';
import {useCommentText} from './commentCodec';

/** The text of a comment, with its mentions highlighted and its links tappable. */
export function CommentText({comment}: {comment: Comment}) {
  const styles = useStyles();
  const text = useCommentText(comment);
  const mentionedProfiles = useEntities('profiles').filter(({id}) =>
    comment.mentions.includes(id),
  );
  const mentions = findMentions(text, mentionedProfiles);
  const isRtl = isRightToLeft(text);
  return (
    <Hyperlink
      linkStyle={styles.link}
      injectViewProps={() => ({role: 'link'})}
      onPress={url => openExternalUrl(url)}>
      <Text selectable align={isRtl ? 'right' : 'left'}>
        {mentions.flatMap(({start, end}, index) => [
          text.slice(mentions[index - 1]?.end, start),
          <NativeText key={start} style={styles.mention}>
            {isRtl
              ? `\u2068${text.slice(start, end)}\u2069`
              : text.slice(start, end)}
          </NativeText>,
        ])}
        {text.slice(mentions.at(-1)?.end)}
      </Text>
    </Hyperlink>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  link: {color: colors.primary, textDecorationLine: 'underline'},
  mention: {color: colors.primary, fontWeight: '600'},
}));
