import type { PortalModule } from '@toeboard/contracts';
import type { Group, Person } from './people';

/** Every marker starts with this text, so one search finds all that a person can see. */
export const MARKER_PREFIX = 'zqmark';

/** The part of the main portal that hides a record or a route when it is disabled or archived. */
export type Scope = PortalModule | 'portal';

interface Marker {
  text: string;
  description: string;
  readers: Group;
  scope?: Scope;
}

/** Unique texts that the fixture stores in records, with the people who may read each. */
export class MarkerRegistry {
  readonly textMarkers: Marker[] = [];
  private readonly idMarkers: Marker[] = [];

  /** Returns a new text that must reach all of `readers`, and nobody else. */
  createText(description: string, readers: Group, scope?: Scope): string {
    const text = `${MARKER_PREFIX}${this.textMarkers.length}x`;
    this.textMarkers.push({ text, description, readers, scope });
    return text;
  }

  /** Registers an id that must reach nobody but `readers`. */
  registerId(description: string, readers: Group, id: string): void {
    this.idMarkers.push({ text: id, description: `id of ${description}`, readers });
  }

  findMarkers(content: string): Marker[] {
    return [...this.textMarkers, ...this.idMarkers].filter(({ text }) => content.includes(text));
  }

  /** Returns the description of each marker in `content` that `person` may not read. */
  findLeaks(person: Person, content: string): string[] {
    return this.findMarkers(content)
      .filter(({ readers }) => !readers.includes(person))
      .map(({ description }) => description);
  }
}
