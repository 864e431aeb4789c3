"""Ignore punctuation in search, and index phone numbers."""

from alembic import op

revision = "0020"
down_revision = "0019"

# The SQL twin of fieldhouse.core.text.fold_text. ASCII text skips the Unicode normalization.
REPLACE_FOLD_TEXT = r"""
CREATE OR REPLACE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    CASE WHEN octet_length($1) = length($1) THEN lower($1)
    ELSE replace(replace(replace(replace(
        translate(lower(normalize($1, NFKD)), U&'ØøŁłĐđÐðĦħ\0131ςÆŒÞ', U&'oollddddhhi\03c3æœþ'),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th')
    END,
    '[!"#%&''()*,\-./:;?@\[\\\]_`{}\u00a1\u00ab\u00ad\u00b7\u00bb\u00bf'
    '\u02b9-\u02bf\u0300-\u036f\u200b-\u206f\ufeff]',
    '', 'g'
)
"""
# A RETURN body binds fold_text at creation. pg_restore builds indexes with an empty search_path.
CREATE_BUILD_SEARCH_TEXT = """
CREATE FUNCTION build_search_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || fold_text($1)
    || CASE WHEN strpos($1, ' ') = 0 AND octet_length($1) = length($1) THEN ''
       ELSE ' ' || replace(fold_text($1), ' ', '') END
"""
RESTORE_FOLD_TEXT = r"""
CREATE OR REPLACE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
SELECT CASE WHEN octet_length($1) = length($1) THEN lower($1)
ELSE lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g')) END
$$
"""
OLD_COLUMNS_BY_TABLE = {
    "audit_entries": ["action", "record_label"],
    "households": ["name", "number"],
    "invoices": ["number", "description"],
    "offerings": ["title"],
    "persons": ["first_name", "last_name", "member_number", "email"],
}
NEW_COLUMNS_BY_TABLE = OLD_COLUMNS_BY_TABLE | {
    "persons": [*OLD_COLUMNS_BY_TABLE["persons"], "phone"]
}


def drop_search_indexes() -> None:
    for table in OLD_COLUMNS_BY_TABLE:
        op.drop_index(f"ix_{table}_search", table_name=table)


def create_search_indexes(function: str, columns_by_table: dict[str, list[str]]) -> None:
    for table, columns in columns_by_table.items():
        expressions = ", ".join(f"{function}({column}) gin_trgm_ops" for column in columns)
        op.execute(f"CREATE INDEX ix_{table}_search ON {table} USING gin ({expressions})")
        # The planner has no statistics for an index's expressions until the table is analyzed.
        op.execute(f"ANALYZE {table}")


def upgrade() -> None:
    drop_search_indexes()
    op.execute(REPLACE_FOLD_TEXT)
    op.execute(CREATE_BUILD_SEARCH_TEXT)
    create_search_indexes("build_search_text", NEW_COLUMNS_BY_TABLE)


def downgrade() -> None:
    drop_search_indexes()
    op.execute("DROP FUNCTION build_search_text")
    op.execute(RESTORE_FOLD_TEXT)
    create_search_indexes("fold_text", OLD_COLUMNS_BY_TABLE)
