"""End the pickup rights that people kept after they were removed from their household."""

from alembic import op

revision = "0047"
down_revision = "0046"

# A link needs a role, so one that is not also an emergency contact is deleted.
REVOKE_PICKUP_RIGHTS = """
WITH former_members AS (
    SELECT contacts.id AS contact_id
    FROM contacts JOIN persons USING (household_id)
    WHERE persons.removed_at IS NOT NULL
      AND replace(fold_text(typed_name), ' ', '') IN (
          replace(fold_text(first_name || last_name), ' ', ''),
          replace(fold_text(last_name || first_name), ' ', '')
      )
), deleted_links AS (
    DELETE FROM contact_links
    WHERE contact_id IN (SELECT contact_id FROM former_members) AND NOT is_emergency
)
UPDATE contact_links SET is_pickup = false
WHERE contact_id IN (SELECT contact_id FROM former_members) AND is_emergency
"""


def upgrade() -> None:
    op.execute(REVOKE_PICKUP_RIGHTS)
    op.execute(
        "DELETE FROM contacts"
        " WHERE NOT EXISTS (SELECT FROM contact_links WHERE contact_id = contacts.id)"
    )


def downgrade() -> None:
    """The revoked rights are not restored."""
