// The child process of `importMbtiles`. If the source file is at fault, it prints the reason.
import Sqlite from 'better-sqlite3';

const SOURCE_ERROR_CODE = /^SQLITE_(ERROR|CONSTRAINT|CORRUPT|NOTADB|TOOBIG|MISMATCH)/;
const MAX_REASON_LENGTH = 200;

const [sourcePath, targetPath, targetSchemaSql] = process.argv.slice(2);
const database = new Sqlite(targetPath);
try {
  // Exclusive locking reads a source in WAL mode without creating a shared-memory file beside it.
  database.exec(
    `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; ${targetSchemaSql}`,
  );
  database.prepare('ATTACH ? AS source').run(sourcePath);
  database.exec(
    'INSERT INTO main.tiles SELECT zoom_level, tile_column, tile_row, tile_data FROM source.tiles',
  );
} catch (error) {
  if (!(error instanceof Sqlite.SqliteError) || !SOURCE_ERROR_CODE.test(error.code)) throw error;
  process.stdout.write(error.message.slice(0, MAX_REASON_LENGTH));
} finally {
  database.close();
}
