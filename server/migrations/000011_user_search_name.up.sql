-- The organizer's search would otherwise normalize the name of every registered player.
ALTER TABLE users ADD search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED;
