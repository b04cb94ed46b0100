import {
  defaultHTMLElementModels,
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
  type CustomBlockRenderer,
  type MixedStyleDeclaration,
  type RenderHTMLProps,
  type TNodeDescriptor,
} from '@native-html/render';
import {memo, useMemo, type ComponentType, type PropsWithChildren} from 'react';
import type {Role} from 'react-native';
import {useTheme} from '../../../core/theme';
import {MONOSPACE_FONT_FAMILY} from '../../../utils/fonts';
import {HTML_RENDERERS} from './htmlRenderers';
import {BODY_FONT_FAMILY, createHtmlStyles} from './htmlStyles';

interface NoteHtmlProviderProps extends PropsWithChildren {
  /** Draws each element that `createEmbedElement` wrote. */
  Embed: ComponentType<{blockId: string}>;
  onOpenLink(url: string): void;
}

const EMBED_TAG_NAME = 'note-embed';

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
  input: HTMLElementModel.fromCustomModel({
    tagName: 'input' as string,
    contentModel: HTMLContentModel.textual,
    isVoid: true,
  }),
};

const SYSTEM_FONTS = [BODY_FONT_FAMILY, MONOSPACE_FONT_FAMILY];
const TEXT_PROPS = {selectable: true};

export function createEmbedElement(blockId: string): string {
  return `<${EMBED_TAG_NAME} data-block-id="${encodeURIComponent(blockId)}"></${EMBED_TAG_NAME}>`;
}

/** Shares one render engine between the `NoteHtml` fragments of a note. */
export function NoteHtmlProvider({
  Embed,
  onOpenLink,
  children,
}: NoteHtmlProviderProps) {
  const {colors} = useTheme();
  const styles = useMemo(() => createHtmlStyles(colors), [colors]);
  const rendering = useMemo((): Partial<RenderHTMLProps> => {
    const EmbedRenderer: CustomBlockRenderer = ({tnode}) => (
      <Embed
        blockId={decodeURIComponent(tnode.attributes['data-block-id'] ?? '')}
      />
    );
    return {
      renderers: {...HTML_RENDERERS, [EMBED_TAG_NAME]: EmbedRenderer},
      renderersProps: {
        a: {onPress: (_event, _url, {href = ''}) => onOpenLink(href)},
      },
    };
  }, [Embed, onOpenLink]);
  return (
    <TRenderEngineProvider
      {...styles}
      customHTMLElementModels={ELEMENT_MODELS}
      systemFonts={SYSTEM_FONTS}>
      <RenderHTMLConfigProvider {...rendering} defaultTextProps={TEXT_PROPS}>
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
  const source = useMemo(() => ({html}), [html]);
  return <RenderHTMLSource source={source} contentWidth={contentWidth} />;
});
