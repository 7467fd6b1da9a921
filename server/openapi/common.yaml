schemas:
  Id: { type: string, format: uuid, pattern: '^[0-9a-fA-F-]{36}$' }
  # Input ends in 2099; a period or due date that is derived from it can be later.
  Date: { type: string, format: date, pattern: '^(19|20|210)' }
  NullableDate:
    { type: string, format: date, pattern: '^(19|20|210)', nullable: true }
  Timestamp: { type: string, format: date-time }
  Amount: { type: string, pattern: '^-?\d+\.\d{2}$' }
  DecimalInput: { type: string, maxLength: 50 }
  Text: { type: string, maxLength: 5000 }
  NullableText: { type: string, maxLength: 5000, nullable: true }
  Cursor: { type: string, nullable: true }
  Version: { type: integer, minimum: 1, maximum: 2147483647 }
parameters:
  companyId:
    {
      name: companyId,
      in: path,
      required: true,
      schema: { $ref: '#/schemas/Id' },
    }
  limit:
    {
      name: limit,
      in: query,
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 },
    }
  cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
  search:
    {
      name: search,
      in: query,
      allowReserved: true,
      allowEmptyValue: true,
      schema: { type: string, maxLength: 200 },
    }
  version: { name: version, in: query, schema: { $ref: '#/schemas/Version' } }
responses:
  File:
    description: The file's bytes, with its name in Content-Disposition.
    content:
      application/pdf: { schema: { type: string, format: binary } }
      image/jpeg: { schema: { type: string, format: binary } }
      image/png: { schema: { type: string, format: binary } }
  Error:
    description: >
      401 without a session, 403 for the wrong role, 404 for another company's record, 409 for a
      stale edit, 422 for invalid input or a broken rule, 413 or 429 past a limit.
    content:
      application/json:
        schema:
          type: object
          required: [code, message, fields]
          properties:
            code: { type: string }
            message: { type: string }
            fields: { type: object, additionalProperties: { type: string } }
