"""Index staff assignments and cancelled occurrences by start time."""

import sqlalchemy as sa
from alembic import op

revision = "0063"
down_revision = "0062"

# FOR SHARE waits for an uncommitted move, whose own trigger cannot see the new assignment.
CREATE_SET_FUNCTION = """
CREATE FUNCTION set_assignment_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT starts_at INTO NEW.starts_at FROM occurrences WHERE id = NEW.occurrence_id FOR SHARE;
    RETURN NEW;
END
$$
"""
CREATE_SET_TRIGGER = """
CREATE TRIGGER set_assignment_start BEFORE INSERT OR UPDATE OF occurrence_id ON staff_assignments
FOR EACH ROW EXECUTE FUNCTION set_assignment_start()
"""
CREATE_UPDATE_FUNCTION = """
CREATE FUNCTION update_assignment_starts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE staff_assignments SET starts_at = NEW.starts_at WHERE occurrence_id = NEW.id;
    RETURN NULL;
END
$$
"""
CREATE_UPDATE_TRIGGER = """
CREATE TRIGGER update_assignment_starts AFTER UPDATE OF starts_at ON occurrences
FOR EACH ROW WHEN (NEW.starts_at <> OLD.starts_at) EXECUTE FUNCTION update_assignment_starts()
"""


def upgrade() -> None:
    op.add_column("staff_assignments", sa.Column("starts_at", sa.DateTime(timezone=True)))
    op.execute(CREATE_SET_FUNCTION)
    op.execute(CREATE_SET_TRIGGER)
    op.execute(CREATE_UPDATE_FUNCTION)
    op.execute(CREATE_UPDATE_TRIGGER)
    op.execute(
        "UPDATE staff_assignments SET starts_at = occurrences.starts_at"
        " FROM occurrences WHERE occurrences.id = occurrence_id"
    )
    op.alter_column("staff_assignments", "starts_at", nullable=False)
    op.create_index(
        "ix_staff_assignments_user_id_starts_at",
        "staff_assignments",
        ["user_id", "starts_at"],
        postgresql_include=["occurrence_id"],
    )
    op.drop_index("ix_staff_assignments_user_id", "staff_assignments")
    op.create_index(
        "ix_occurrences_cancelled",
        "occurrences",
        ["starts_at"],
        postgresql_where=sa.text("cancelled_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_occurrences_cancelled", "occurrences")
    op.create_index("ix_staff_assignments_user_id", "staff_assignments", ["user_id"])
    op.drop_index("ix_staff_assignments_user_id_starts_at", "staff_assignments")
    op.execute("DROP FUNCTION update_assignment_starts, set_assignment_start CASCADE")
    op.drop_column("staff_assignments", "starts_at")
