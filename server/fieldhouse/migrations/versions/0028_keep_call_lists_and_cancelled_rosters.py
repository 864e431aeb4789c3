"""Keep who could not be notified, and who was in a cancelled offering."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column(
        "audit_entries",
        sa.Column("unreached_person_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.create_index(
        "ix_audit_entries_unreached",
        "audit_entries",
        ["created_at", "id"],
        postgresql_where=sa.text("unreached_person_ids <> '{}'"),
    )
    op.add_column("registrations", sa.Column("state_at_offering_cancellation", sa.String(40)))
    # The earlier state was not stored, so these rosters also list those who had cancelled before.
    op.execute(
        "UPDATE registrations SET state_at_offering_cancellation = state"
        " WHERE offering_id IN (SELECT id FROM offerings WHERE cancelled_at IS NOT NULL)"
    )


def downgrade() -> None:
    op.drop_column("registrations", "state_at_offering_cancellation")
    op.drop_column("audit_entries", "unreached_person_ids")
