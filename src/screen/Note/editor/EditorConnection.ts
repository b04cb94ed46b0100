import {EditorHost, type EditorSession} from '@inkleaf/editor/EditorHost';
import type {
  EditorCommand,
  EditorEvent,
  ToolbarState,
} from '@inkleaf/editor/protocol';
import {createShortId} from '@inkleaf/model/ids';
import type {EditorViewHandle} from '../../../platform/PlatformServices';
import {AnnotationStore} from './AnnotationStore';

type EventListener = (event: EditorEvent) => void;

/** Connects an editor view to its session, and shares its events with the rest of the screen. */
export class EditorConnection {
  readonly id = createShortId();
  readonly host: EditorHost;
  readonly blockAnnotations = new AnnotationStore();
  toolbarState: ToolbarState = {
    marks: [],
    blockId: null,
    blockType: null,
    headingLevel: null,
    codeLanguage: null,
    linkUrl: null,
    canUndo: false,
    canRedo: false,
  };
  isFocused = false;
  /** The `ratio` of the last `scroll` event. */
  scrollRatio: number | null = null;
  private view: EditorViewHandle | null = null;
  private readonly listeners = new Set<EventListener>();

  constructor(session: EditorSession) {
    this.host = new EditorHost(session, message =>
      this.view?.postMessage(message),
    );
    this.blockAnnotations.subscribe(changes =>
      this.host.updateAnnotations(changes),
    );
  }

  readonly attachView = (view: EditorViewHandle | null): void => {
    this.view = view;
  };

  readonly dispatchEvent = (event: EditorEvent): void => {
    this.host.handleEvent(event);
    if (event.type === 'toolbarState') {
      this.toolbarState = event.state;
    } else if (event.type === 'focusChange') {
      this.isFocused = event.focused;
    } else if (event.type === 'scroll') {
      this.scrollRatio = event.ratio;
    }
    this.listeners.forEach(listener => listener(event));
  };

  readonly subscribe = (listener: EventListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** False once the note has closed or locked, after which commands have no effect. */
  hasView(): boolean {
    return this.view !== null;
  }

  runCommand(command: EditorCommand): void {
    this.host.runCommand(command);
  }

  /** Resolves when everything typed so far, an open IME composition included, is in the session. */
  flush(): Promise<void> {
    return this.host.flush();
  }
}
