"""Speed up back office search and status filters."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

# ASCII text skips normalization. The results are unchanged, so the indexes stay valid and a
# downgrade can keep this definition.
REPLACE_FOLD_TEXT = r"""
CREATE OR REPLACE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
SELECT CASE WHEN octet_length($1) = length($1) THEN lower($1)
ELSE lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g')) END
$$
"""


def upgrade() -> None:
    op.execute(REPLACE_FOLD_TEXT)
    op.create_index(
        op.f("ix_households_membership_status_name_id"),
        "households",
        ["membership_status", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_users_disabled",
        "users",
        ["person_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_active"),
    )
    op.create_index(
        "ix_users_invited",
        "users",
        ["person_id"],
        unique=False,
        postgresql_where=sa.text("password_hash IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_users_invited", table_name="users", postgresql_where=sa.text("password_hash IS NULL")
    )
    op.drop_index(
        "ix_users_disabled", table_name="users", postgresql_where=sa.text("NOT is_active")
    )
    op.drop_index(op.f("ix_households_membership_status_name_id"), table_name="households")
