-- The details of the file under attachment_key: id, fileName, mime and sizeBytes.
ALTER TABLE transactions ADD COLUMN receipt jsonb;
