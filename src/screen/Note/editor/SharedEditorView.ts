import type {EditorEvent} from '@inkleaf/editor/protocol';
import type {EditorViewHandle} from '../../../platform/PlatformServices';
import type {EditorConnection} from './EditorConnection';

/**
 * Passes one editor view from note to note. A WebView's events are asynchronous, so those that
 * precede its `ready` still go to the connection of the unloaded note.
 */
export class SharedEditorView {
  private view: EditorViewHandle | null = null;
  private eventReceiver: EditorConnection;
  private isReady = false;

  constructor(private connection: EditorConnection) {
    this.eventReceiver = connection;
  }

  readonly attachView = (view: EditorViewHandle | null): void => {
    this.view = view;
    this.connection.attachView(view);
  };

  readonly dispatchEvent = (event: EditorEvent): void => {
    if (event.type === 'ready') {
      this.isReady = true;
      this.eventReceiver = this.connection;
    }
    this.eventReceiver.dispatchEvent(event);
  };

  setConnection(connection: EditorConnection): void {
    if (connection === this.connection) {
      return;
    }
    this.connection.attachView(null);
    this.connection = connection;
    connection.attachView(this.view);
    if (this.isReady) {
      this.isReady = false;
      this.view?.postMessage({type: 'unload'});
    }
  }
}
