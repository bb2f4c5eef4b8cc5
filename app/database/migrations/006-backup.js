// dishesWithoutBackup holds the live dishes that are in no backup that this device created or restored. It lets the
// Journal's notice count them without a scan of dishes. backupState has one row.
export const CREATE_BACKUP_TABLES = `
  CREATE TABLE dishesWithoutBackup (
    dishId TEXT PRIMARY KEY REFERENCES dishes (id) ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER addDishWithoutBackup AFTER INSERT ON dishes WHEN new.deletedAt IS NULL BEGIN
    INSERT INTO dishesWithoutBackup (dishId) VALUES (new.id);
  END;
  CREATE TRIGGER removeDishWithoutBackup AFTER UPDATE OF deletedAt ON dishes WHEN new.deletedAt IS NOT NULL BEGIN
    DELETE FROM dishesWithoutBackup WHERE dishId = new.id;
  END;

  CREATE TABLE backupState (lastBackupAt INTEGER, isNoticeDismissed INTEGER NOT NULL) STRICT;
  INSERT INTO backupState (lastBackupAt, isNoticeDismissed) VALUES (NULL, 0);
`
