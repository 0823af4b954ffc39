package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"porteira/server/dev/internal/login"
	"porteira/server/dev/internal/seed"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
)

const loginsPath = "../logins.json"

// seedOnce seeds a database that has no customers. The table seed_in_progress exists only while a
// seed runs, so finding it at the start means that the data is partial and must be discarded.
func seedOnce(ctx context.Context, application *app.App, businessClock *fake.Clock) error {
	db := application.DB.WithContext(ctx)
	var state struct{ HasCustomers, WasInterrupted bool }
	err := db.Raw(`SELECT EXISTS (SELECT FROM customers) AS has_customers,
		to_regclass('seed_in_progress') IS NOT NULL AS was_interrupted`).Find(&state).Error
	if err != nil || (state.HasCustomers && !state.WasInterrupted) {
		return err
	}
	if state.WasInterrupted {
		if err := deleteAllRows(db); err != nil {
			return fmt.Errorf("discard interrupted seed: %w", err)
		}
	}

	logins, err := login.ReadLogins(loginsPath)
	if err != nil {
		return err
	}
	fmt.Println("Creating the sample data...")
	if err := db.Exec("CREATE TABLE IF NOT EXISTS seed_in_progress ()").Error; err != nil {
		return err
	}
	if err := seed.CreateData(ctx, application, businessClock, logins); err != nil {
		return err
	}
	return db.Exec("DROP TABLE seed_in_progress").Error
}

// deleteAllRows suspends the append-only triggers, which reject TRUNCATE.
func deleteAllRows(db *gorm.DB) error {
	return db.Exec(`
		DO $$
		DECLARE
			table_names text[] := ARRAY(
				SELECT quote_ident(tablename) FROM pg_tables
				WHERE schemaname = current_schema() AND tablename <> 'goose_db_version');
			table_name text;
		BEGIN
			FOREACH table_name IN ARRAY table_names LOOP
				EXECUTE format('ALTER TABLE %s DISABLE TRIGGER USER', table_name);
			END LOOP;
			EXECUTE 'TRUNCATE ' || array_to_string(table_names, ', ');
			FOREACH table_name IN ARRAY table_names LOOP
				EXECUTE format('ALTER TABLE %s ENABLE TRIGGER USER', table_name);
			END LOOP;
		END $$`).Error
}
