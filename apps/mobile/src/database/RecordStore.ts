import { groupByEntity } from './entities';
import type { LocalDatabase } from './LocalDatabase';
import {
  RecordEditor,
  type RecordChange,
  type RecordKey,
  type VersionSource,
} from './RecordEditor';

type ChangeOrigin = 'local' | 'remote';
type ChangeListener = (keys: readonly RecordKey[], origin: ChangeOrigin) => Promise<void> | void;

/** The single write path for synced records. */
export class RecordStore {
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    readonly database: LocalDatabase,
    private readonly versionSource: VersionSource,
  ) {}

  /** Runs `operation` in one transaction and, by default, waits for every listener. */
  async edit(
    operation: (editor: RecordEditor) => Promise<unknown>,
    { waitsForListeners = true } = {},
  ): Promise<RecordChange[]> {
    const changes = await this.database.write(async (queries) => {
      const editor = new RecordEditor(queries, this.versionSource);
      await operation(editor);
      return editor.changes;
    });
    const publication = this.publishChanges(changes, 'local');
    if (waitsForListeners) await publication;
    return changes;
  }

  /** Restores the payloads that `changes` replaced, as a new edit. */
  revertChanges(changes: readonly RecordChange[]): Promise<RecordChange[]> {
    return this.edit(async (editor) => {
      // In reverse order, the earliest previousPayload of a record is the last entry of its map.
      for (const [entity, entityChanges] of groupByEntity([...changes].reverse())) {
        await editor.writePayloads(
          entity,
          new Map(entityChanges.map(({ id, previousPayload }) => [id, previousPayload])),
        );
      }
    });
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async publishChanges(keys: readonly RecordKey[], origin: ChangeOrigin): Promise<void> {
    if (keys.length === 0) return;
    await Promise.all([...this.listeners].map(async (listener) => listener(keys, origin)));
  }
}
