"""Record the branch, the membership type and the joining date of each membership term."""

import sqlalchemy as sa
from alembic import op

revision = "0060"
down_revision = "0059"

REFERENCED_TABLES = {"branch_id": "branches", "membership_type_id": "membership_types"}

FILL_TERMS = """
UPDATE membership_terms
SET branch_id = households.branch_id,
    membership_type_id = households.membership_type_id,
    joined_on = CASE WHEN origin <> 'existing' THEN starts_on END
FROM households
WHERE households.id = membership_terms.household_id
"""

# The previous schema has one row for a term and all of its continuations.
MERGE_TRANSFERRED_TERMS = """
WITH RECURSIVE chains AS (
    SELECT id, household_id, origin, starts_on, ends_on, is_transferred
    FROM membership_terms WHERE origin <> 'transfer'
    UNION
    SELECT later.id, later.household_id, chains.origin, chains.starts_on, later.ends_on,
        later.is_transferred
    FROM chains JOIN membership_terms later ON later.household_id = chains.household_id
        AND later.starts_on = chains.ends_on
    WHERE chains.is_transferred AND later.origin = 'transfer'
)
UPDATE membership_terms SET origin = chains.origin, starts_on = chains.starts_on
FROM chains WHERE chains.id = membership_terms.id
"""


def upgrade() -> None:
    for column in REFERENCED_TABLES:
        op.add_column("membership_terms", sa.Column(column, sa.Uuid()))
    op.add_column("membership_terms", sa.Column("joined_on", sa.Date()))
    op.add_column(
        "membership_terms",
        sa.Column("is_transferred", sa.Boolean(), server_default="false", nullable=False),
    )
    op.execute(FILL_TERMS)
    for column, table in REFERENCED_TABLES.items():
        op.alter_column("membership_terms", column, nullable=False)
        op.create_foreign_key(
            op.f(f"fk_membership_terms_{column}"), "membership_terms", table, [column], ["id"]
        )


def downgrade() -> None:
    op.execute(MERGE_TRANSFERRED_TERMS)
    op.execute("DELETE FROM membership_terms WHERE is_transferred")
    for column in (*REFERENCED_TABLES, "joined_on", "is_transferred"):
        op.drop_column("membership_terms", column)
