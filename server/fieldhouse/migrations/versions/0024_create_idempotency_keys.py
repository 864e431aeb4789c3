"""Create idempotency keys, and move those of incidents, notes and scans there."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=True),
        sa.Column("fingerprint", sa.Text(), nullable=True),
        sa.Column("result_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"])
    op.execute(
        """
        INSERT INTO idempotency_keys (user_id, key, operation, result_ids, created_at)
        SELECT reporter_id, idempotency_key, 'create_incident', ARRAY[id], reported_at
        FROM incidents
        UNION ALL
        SELECT author_id, idempotency_key, 'create_incident_note', ARRAY[incident_id], created_at
        FROM incident_notes WHERE author_id IS NOT NULL AND idempotency_key IS NOT NULL
        UNION ALL
        SELECT scanned_by_user_id, scan_idempotency_key, 'scan_ticket', ARRAY[id], scanned_at
        FROM tickets WHERE scanned_by_user_id IS NOT NULL AND scan_idempotency_key IS NOT NULL
        ON CONFLICT DO NOTHING
        """
    )
    op.drop_column("incidents", "idempotency_key")
    op.drop_column("incident_notes", "idempotency_key")
    op.drop_column("tickets", "scan_idempotency_key")
    op.create_index(op.f("ix_incident_notes_incident_id"), "incident_notes", ["incident_id"])
    op.create_index(op.f("ix_incidents_reporter_id"), "incidents", ["reporter_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_incidents_reporter_id"), table_name="incidents")
    op.drop_index(op.f("ix_incident_notes_incident_id"), table_name="incident_notes")
    op.add_column("tickets", sa.Column("scan_idempotency_key", sa.Text(), nullable=True))
    op.add_column("incident_notes", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.add_column("incidents", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.execute("UPDATE incidents SET idempotency_key = id")
    op.alter_column("incidents", "idempotency_key", nullable=False)
    op.create_unique_constraint(
        op.f("uq_incidents_reporter_id_idempotency_key"),
        "incidents",
        ["reporter_id", "idempotency_key"],
    )
    op.create_unique_constraint(
        op.f("uq_incident_notes_incident_id_idempotency_key"),
        "incident_notes",
        ["incident_id", "idempotency_key"],
    )
    op.drop_table("idempotency_keys")
