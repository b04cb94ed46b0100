import {createSqlMigration} from '../core/migrations';

export const restoreMigration = createSqlMigration(`
  CREATE FUNCTION set_properties_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    NEW.properties_changed_at := clock_timestamp();
    RETURN NEW;
  END $$;

  ALTER TABLE notes ADD COLUMN properties_changed_at timestamptz(3);
  CREATE TRIGGER set_properties_changed_at BEFORE UPDATE ON notes FOR EACH ROW
    WHEN ((OLD.space_id, OLD.folder_id, OLD.pinned, OLD.is_template, OLD.deleted_at)
      IS DISTINCT FROM (NEW.space_id, NEW.folder_id, NEW.pinned, NEW.is_template, NEW.deleted_at))
    EXECUTE FUNCTION set_properties_changed_at();

  ALTER TABLE folders ADD COLUMN properties_changed_at timestamptz(3);
  CREATE TRIGGER set_properties_changed_at BEFORE UPDATE ON folders FOR EACH ROW
    WHEN ((OLD.parent_id, OLD.name, OLD.sort) IS DISTINCT FROM (NEW.parent_id, NEW.name, NEW.sort))
    EXECUTE FUNCTION set_properties_changed_at();
`);
