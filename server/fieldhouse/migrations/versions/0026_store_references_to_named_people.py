"""Store references to the people whom invoice lines, notifications and deletion requests name."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0026"
down_revision = "0025"

# The server wrote "<title>: <first name>", optionally followed by " × 2", and "Withdrawal: <name>".
# A line belongs to the household member with that name, or else to the only participant whose
# name is on no line, who has been renamed since.
LINK_INVOICE_LINES = r"""
WITH named_lines AS (
    SELECT invoice_lines.id, registrations.id AS registration_id, registrations.household_id,
        substring(invoice_lines.description FROM ': ([^:×]*)(?: × \d+)?$') AS first_name
    FROM invoice_lines
    JOIN invoices ON invoices.id = invoice_lines.invoice_id
    JOIN registrations ON registrations.invoice_id = invoices.id
    WHERE starts_with(invoice_lines.description, invoices.description || ': ')
        OR invoice_lines.description ~ '^(Withdrawal|Baja): '
), matches AS (
    SELECT DISTINCT ON (named_lines.id)
        named_lines.id, named_lines.registration_id, persons.id AS person_id
    FROM named_lines
    LEFT JOIN persons USING (household_id, first_name)
    LEFT JOIN participants ON participants.registration_id = named_lines.registration_id
        AND participants.person_id = persons.id
    ORDER BY named_lines.id, participants.person_id NULLS LAST
), renamed AS (
    SELECT registration_id, (array_agg(person_id))[1] AS person_id
    FROM participants LEFT JOIN matches USING (registration_id, person_id)
    WHERE matches.id IS NULL
    GROUP BY registration_id HAVING count(*) = 1
)
UPDATE invoice_lines SET person_id = coalesce(matches.person_id, renamed.person_id)
FROM matches LEFT JOIN renamed USING (registration_id)
WHERE invoice_lines.id = matches.id
"""

# A notification about a registration names a participant whose name is in it, outside the title.
LINK_NOTIFICATIONS = """
UPDATE notifications SET named_person_ids = named.person_ids
FROM (
    SELECT notifications.id, array_agg(persons.id) AS person_ids
    FROM notifications
    JOIN participants ON notifications.target = 'registrations/' || participants.registration_id
    JOIN persons ON persons.id = participants.person_id
    JOIN offerings ON offerings.id = participants.offering_id
    WHERE notifications.named_person_ids = '{}' AND 0 < strpos(
        replace(notifications.title || ' ' || notifications.body, offerings.title, ''),
        persons.first_name
    )
    GROUP BY notifications.id
) AS named
WHERE notifications.id = named.id
"""


def upgrade() -> None:
    op.add_column("deletion_requests", sa.Column("named_person_ids", postgresql.ARRAY(sa.Uuid())))
    op.add_column("invoice_lines", sa.Column("person_id", sa.Uuid()))
    op.execute(LINK_INVOICE_LINES)
    op.execute(LINK_NOTIFICATIONS)
    op.create_foreign_key(None, "invoice_lines", "persons", ["person_id"], ["id"])
    op.create_index(op.f("ix_invoice_lines_person_id"), "invoice_lines", ["person_id"])


def downgrade() -> None:
    op.drop_column("invoice_lines", "person_id")
    op.drop_column("deletion_requests", "named_person_ids")
