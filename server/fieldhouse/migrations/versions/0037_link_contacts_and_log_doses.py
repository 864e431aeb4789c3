"""Merge the copies of a contact, and create the do-not-release list and the log of doses."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0037"
down_revision = "0036"

# Each row becomes one link with the same id and rights. `copy_number` keeps two rows of one
# person apart, which would otherwise break the links' unique constraint.
_INSERT_LINKS = """
INSERT INTO contact_links (id, contact_id, person_id, relationship, is_emergency, is_pickup)
SELECT id,
       first_value(id) OVER (PARTITION BY household_id, phone, name_key, copy_number ORDER BY id),
       person_id, relationship, is_emergency, is_pickup
FROM (
    SELECT *, row_number() OVER (PARTITION BY person_id, phone, name_key ORDER BY id) AS copy_number
    FROM (SELECT *, replace(fold_text(name), ' ', '') AS name_key FROM contacts) AS keyed
) AS copies
"""

_LINK_HOUSEHOLD_ADULTS = """
UPDATE contacts
SET adult_person_id = adult.id, typed_name = NULL, typed_phone = nullif(typed_phone, adult.phone)
FROM persons AS adult
WHERE adult.household_id = contacts.household_id
  AND adult.removed_at IS NULL
  AND adult.date_of_birth <= current_date - interval '18 years'
  AND replace(fold_text(typed_name), ' ', '') IN (
      replace(fold_text(adult.first_name || adult.last_name), ' ', ''),
      replace(fold_text(adult.last_name || adult.first_name), ' ', '')
  )
  AND NOT EXISTS (
      SELECT FROM contact_links WHERE contact_id = contacts.id AND person_id = adult.id
  )
"""

_COPY_IDENTITIES_TO_LINKS = """
UPDATE contact_links
SET name = coalesce(typed_name, btrim(adult.first_name || ' ' || adult.last_name)),
    phone = coalesce(typed_phone, adult.phone, '')
FROM contacts LEFT JOIN persons AS adult ON adult.id = contacts.adult_person_id
WHERE contacts.id = contact_id
"""


def _build_reference(name: str, target: str, *, nullable: bool = False) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(f"{target}.id"), nullable=nullable, index=True)


def upgrade() -> None:
    _link_contacts()
    op.create_table(
        "pickup_restrictions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_reference("person_id", "persons"),
        _build_reference("adult_person_id", "persons", nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_from_desk", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "doses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("person_id", sa.Uuid(), sa.ForeignKey("persons.id"), nullable=False),
        sa.Column(
            "occurrence_id",
            sa.Uuid(),
            sa.ForeignKey("occurrences.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("medication", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("given_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("given_by_user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("retracted_at", sa.DateTime(timezone=True)),
        sa.Column("retraction_reason", sa.Text()),
    )
    op.create_index(op.f("ix_doses_person_id_given_at"), "doses", ["person_id", "given_at"])


def _link_contacts() -> None:
    op.create_table(
        "contact_links",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "contact_id",
            sa.Uuid(),
            sa.ForeignKey("contacts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        _build_reference("person_id", "persons"),
        sa.Column("relationship", sa.Text(), nullable=False),
        sa.Column("is_emergency", sa.Boolean(), nullable=False),
        sa.Column("is_pickup", sa.Boolean(), nullable=False),
        sa.CheckConstraint("is_emergency OR is_pickup", name=op.f("ck_contact_links_has_role")),
        sa.UniqueConstraint("contact_id", "person_id"),
    )
    op.add_column("contacts", _build_reference("household_id", "households", nullable=True))
    op.add_column("contacts", _build_reference("adult_person_id", "persons", nullable=True))
    op.execute(
        "UPDATE contacts SET household_id = persons.household_id"
        " FROM persons WHERE persons.id = contacts.person_id"
    )
    op.alter_column("contacts", "household_id", nullable=False)
    op.execute(_INSERT_LINKS)
    op.execute(
        "DELETE FROM contacts"
        " WHERE NOT EXISTS (SELECT FROM contact_links WHERE contact_id = contacts.id)"
    )
    for column_name in ("person_id", "relationship", "is_emergency", "is_pickup"):
        op.drop_column("contacts", column_name)
    op.alter_column("contacts", "name", new_column_name="typed_name", nullable=True)
    op.alter_column("contacts", "phone", new_column_name="typed_phone", nullable=True)
    op.execute(_LINK_HOUSEHOLD_ADULTS)


def downgrade() -> None:
    op.drop_table("doses")
    op.drop_table("pickup_restrictions")
    op.add_column("contact_links", sa.Column("name", sa.Text()))
    op.add_column("contact_links", sa.Column("phone", sa.Text()))
    op.add_column(
        "contact_links", sa.Column("version", sa.Integer(), server_default="1", nullable=False)
    )
    op.execute(_COPY_IDENTITIES_TO_LINKS)
    op.drop_column("contact_links", "contact_id")
    op.drop_table("contacts")
    op.rename_table("contact_links", "contacts")
    op.alter_column("contacts", "name", nullable=False)
    op.alter_column("contacts", "phone", nullable=False)
    op.execute("ALTER INDEX ix_contact_links_person_id RENAME TO ix_contacts_person_id")
    for pattern in ("pk_{}", "fk_{}_person_id", "ck_{}_has_role"):
        old_name, new_name = pattern.format("contact_links"), pattern.format("contacts")
        op.execute(f"ALTER TABLE contacts RENAME CONSTRAINT {old_name} TO {new_name}")
