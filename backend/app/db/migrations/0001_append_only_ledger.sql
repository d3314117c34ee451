CREATE FUNCTION refuse_ledger_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The points ledger is append-only';
END;
$$;
--> statement-breakpoint
CREATE TRIGGER points_movements_append_only
	BEFORE UPDATE OR DELETE OR TRUNCATE ON points_movements
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_edit();
