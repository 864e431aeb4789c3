"""Withdraw open invitations whose address has been corrected since they were sent."""

from alembic import op

revision = "0025"
down_revision = "0024"

# A password link is valid only while its recipient is the user's address.
WITHDRAW_INVITATIONS = """
WITH misaddressed AS (
    SELECT users.id, users.email
    FROM users JOIN persons ON persons.id = users.person_id
    WHERE users.password_hash IS NULL
        AND persons.removed_at IS NULL
        AND users.email IS DISTINCT FROM lower(btrim(persons.email))
), unsent_mail AS (
    DELETE FROM outbox_messages WHERE recipient IN (SELECT email FROM misaddressed)
)
UPDATE users SET email = id || '@unaddressed.invalid' WHERE id IN (SELECT id FROM misaddressed)
"""


def upgrade() -> None:
    op.execute(WITHDRAW_INVITATIONS)


def downgrade() -> None:
    """The wrong addresses are not restored."""
