"""Index participants by offering"""

from alembic import op

revision = "0054"
down_revision = "0053"


def upgrade() -> None:
    op.create_index(
        op.f("ix_participants_offering_id_person_id"), "participants", ["offering_id", "person_id"]
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_participants_offering_id_person_id"), table_name="participants")
