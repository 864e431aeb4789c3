"""Create updates, devices, deletion requests and events."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

CREATE_PUBLISH_FUNCTION = """
CREATE FUNCTION publish_user_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    event json;
BEGIN
    IF TG_TABLE_NAME = 'users' THEN
        event := json_build_object('type', 'access_revoked', 'user_id', OLD.id);
    ELSIF TG_OP = 'UPDATE' THEN
        -- PostgreSQL sends identical payloads of one transaction once.
        event := json_build_object('type', 'notifications_read', 'user_id', NEW.user_id);
    ELSE
        event := json_build_object(
            'type', 'notification_created', 'user_id', NEW.user_id, 'notification_id', NEW.id
        );
    END IF;
    PERFORM pg_notify('user_events', event::text);
    RETURN NULL;
END
$$
"""

TRIGGER_CONDITIONS = {
    "publish_notification": "AFTER INSERT OR UPDATE OF read_at ON notifications FOR EACH ROW",
    "publish_user_deletion": "AFTER DELETE ON users FOR EACH ROW",
    "publish_access_revocation": (
        "AFTER UPDATE OF is_active, auth_subject ON users FOR EACH ROW "
        "WHEN (NOT NEW.is_active OR NEW.auth_subject <> OLD.auth_subject)"
    ),
}


def upgrade() -> None:
    op.create_table(
        "branch_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_branch_updates_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branch_updates")),
    )
    op.create_index(
        op.f("ix_branch_updates_branch_id_posted_at_id"),
        "branch_updates",
        ["branch_id", "posted_at", "id"],
        unique=False,
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_deletion_requests_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_branch_id"), "deletion_requests", ["branch_id"], unique=False
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id"),
        "deletion_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.execute(CREATE_PUBLISH_FUNCTION)
    for name, condition in TRIGGER_CONDITIONS.items():
        op.execute(f"CREATE TRIGGER {name} {condition} EXECUTE FUNCTION publish_user_event()")


def downgrade() -> None:
    op.execute("DROP FUNCTION publish_user_event CASCADE")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_deletion_requests_user_id"),
        table_name="deletion_requests",
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.drop_index(op.f("ix_deletion_requests_branch_id"), table_name="deletion_requests")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_branch_updates_branch_id_posted_at_id"), table_name="branch_updates")
    op.drop_table("branch_updates")
