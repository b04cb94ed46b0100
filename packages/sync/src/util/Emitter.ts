import {EventEmitter} from 'eventemitter3';
import type {Unsubscribe} from '../ports';

export class Emitter<
  Events extends EventEmitter.ValidEventTypes,
> extends EventEmitter<Events> {
  subscribe<Name extends EventEmitter.EventNames<Events>>(
    eventName: Name,
    listener: EventEmitter.EventListener<Events, Name>,
  ): Unsubscribe {
    this.on(eventName, listener);
    return () => {
      this.off(eventName, listener);
    };
  }
}
