"""Move the idempotency keys of payments and registrations to their own table."""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.execute(
        """
        INSERT INTO idempotency_keys (user_id, key, operation, result_ids, created_at)
        SELECT registrations.created_by_user_id, registrations.idempotency_key,
            CASE offerings.kind WHEN 'rental' THEN 'create_rental' ELSE 'create_registrations' END,
            array_agg(registrations.id), min(registrations.created_at)
        FROM registrations JOIN offerings ON offerings.id = registrations.offering_id
        WHERE registrations.created_by_user_id IS NOT NULL
            AND registrations.idempotency_key IS NOT NULL
        GROUP BY registrations.created_by_user_id, registrations.idempotency_key, offerings.id
        ON CONFLICT DO NOTHING
        """
    )
    # A payment does not record which route made it. A repeated checkout therefore gets
    # idempotency_key_reused, which charges nothing.
    op.execute(
        """
        INSERT INTO idempotency_keys (user_id, key, operation, result_ids, created_at)
        SELECT user_id, idempotency_key, 'create_payment', ARRAY[id], created_at
        FROM payments WHERE user_id IS NOT NULL AND idempotency_key IS NOT NULL
        ON CONFLICT DO NOTHING
        """
    )
    op.drop_column("registrations", "idempotency_key")
    op.drop_column("payments", "idempotency_key")
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_payments_user_id"), table_name="payments")
    op.add_column("payments", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.add_column("registrations", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_payments_user_id_idempotency_key"), "payments", ["user_id", "idempotency_key"]
    )
