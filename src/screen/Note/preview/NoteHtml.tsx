import {getTokenStyles} from '@inkleaf/editor/code/tokenStyles';
import {
  defaultHTMLElementModels,
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
  type MixedStyleDeclaration,
  type RenderHTMLProps,
  type TNodeDescriptor,
} from '@native-html/render';
import {memo, useMemo, type PropsWithChildren} from 'react';
import type {Role} from 'react-native';
import {useTheme} from '../../../core/theme';
import {MONOSPACE_FONT_FAMILY} from '../../../utils/fonts';
import {HTML_RENDERERS} from './htmlRenderers';
import {BODY_FONT_FAMILY, createHtmlStyles} from './htmlStyles';
import {ASIDE_TAG_NAME, EMBED_TAG_NAME} from './previewHtml';
import {useHighlightedHtml} from './useHighlightedHtml';

interface NoteHtmlProviderProps extends PropsWithChildren {
  onOpenLink(url: string): void;
}

function getCellStyle({
  attributes: {align},
}: TNodeDescriptor): MixedStyleDeclaration {
  return {textAlign: align === 'center' || align === 'right' ? align : 'left'};
}

function getRoleProps(role: Role) {
  return {view: {role}};
}

const {table, tr, th, td} = defaultHTMLElementModels;

const ELEMENT_MODELS = {
  table: table.extend({reactNativeProps: getRoleProps('table')}),
  tr: tr.extend({reactNativeProps: getRoleProps('row')}),
  th: th.extend({
    reactNativeProps: getRoleProps('columnheader'),
    getMixedUAStyles: getCellStyle,
  }),
  td: td.extend({
    reactNativeProps: getRoleProps('cell'),
    getMixedUAStyles: getCellStyle,
  }),
  [EMBED_TAG_NAME]: HTMLElementModel.fromCustomModel({
    tagName: EMBED_TAG_NAME,
    contentModel: HTMLContentModel.block,
  }),
  [ASIDE_TAG_NAME]: HTMLElementModel.fromCustomModel({
    tagName: ASIDE_TAG_NAME,
    contentModel: HTMLContentModel.textual,
    isVoid: true,
  }),
  input: HTMLElementModel.fromCustomModel({
    tagName: 'input' as string,
    contentModel: HTMLContentModel.textual,
    isVoid: true,
  }),
};

const SYSTEM_FONTS = [BODY_FONT_FAMILY, MONOSPACE_FONT_FAMILY];
const TEXT_PROPS = {selectable: true};

/** Shares one render engine between the `NoteHtml` fragments of a note. */
export function NoteHtmlProvider({
  onOpenLink,
  children,
}: NoteHtmlProviderProps) {
  const {colors, colorScheme} = useTheme();
  const styles = useMemo(() => createHtmlStyles(colors), [colors]);
  const tokenStyles = useMemo(() => getTokenStyles(colorScheme), [colorScheme]);
  const renderersProps = useMemo(
    (): RenderHTMLProps['renderersProps'] => ({
      a: {onPress: (_event, _url, {href = ''}) => onOpenLink(href)},
    }),
    [onOpenLink],
  );
  return (
    <TRenderEngineProvider
      {...styles}
      classesStyles={tokenStyles}
      customHTMLElementModels={ELEMENT_MODELS}
      systemFonts={SYSTEM_FONTS}>
      <RenderHTMLConfigProvider
        renderers={HTML_RENDERERS}
        renderersProps={renderersProps}
        defaultTextProps={TEXT_PROPS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

/** Draws sanitized HTML with native views. */
export const NoteHtml = memo(function NoteHtml({
  html,
  contentWidth,
}: {
  html: string;
  contentWidth: number;
}) {
  const highlightedHtml = useHighlightedHtml(html);
  const source = useMemo(() => ({html: highlightedHtml}), [highlightedHtml]);
  return <RenderHTMLSource source={source} contentWidth={contentWidth} />;
});
