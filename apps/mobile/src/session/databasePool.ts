import type { CoreServices } from '../services/coreServices';
import { LocalDatabase } from '../store/localDatabase';

/**
 * Keeps one database open for each account until its data is erased. A database outlives an
 * expired session, so that writes which are not stored yet keep being retried.
 */
export class DatabasePool {
  private readonly databasesByUserId = new Map<string, LocalDatabase>();

  constructor(
    private readonly services: CoreServices,
    private readonly reportError: (error: unknown) => void,
  ) {}

  async openDatabase(userId: string): Promise<LocalDatabase> {
    let database = this.databasesByUserId.get(userId);
    if (!database) {
      database = new LocalDatabase(this.services, userId, this.reportError);
      this.databasesByUserId.set(userId, database);
      await database.open().catch(async (error: unknown) => {
        await this.closeDatabase(userId);
        throw error;
      });
    }
    return database;
  }

  async closeDatabase(userId: string): Promise<void> {
    const database = this.databasesByUserId.get(userId);
    this.databasesByUserId.delete(userId);
    await database?.close();
  }

  async closeAllDatabases(): Promise<void> {
    await Promise.all([...this.databasesByUserId.keys()].map((id) => this.closeDatabase(id)));
  }
}
