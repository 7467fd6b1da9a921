ALTER TABLE companies ADD COLUMN has_dismissed_first_steps boolean NOT NULL DEFAULT false;
