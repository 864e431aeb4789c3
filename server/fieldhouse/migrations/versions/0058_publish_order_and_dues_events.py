"""Publish live events for changed orders and settled dues."""

from alembic import op

revision = "0058"
down_revision = "0057"

CREATE_PUBLISH_FUNCTION = """
CREATE FUNCTION publish_household_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_household_id uuid;
BEGIN
    IF TG_TABLE_NAME = 'participants' THEN
        SELECT household_id INTO changed_household_id
        FROM registrations WHERE id = NEW.registration_id;
    ELSE
        changed_household_id := NEW.household_id;
    END IF;
    PERFORM pg_notify(
        'user_events', json_build_object('type', TG_ARGV[0], 'user_id', users.id)::text
    )
    FROM users JOIN persons ON persons.id = users.person_id
    WHERE persons.household_id = changed_household_id;
    RETURN NULL;
END
$$
"""

# Name, condition and event type.
TRIGGERS = [
    (
        "publish_extras_change",
        "AFTER UPDATE OF extra_ids ON participants FOR EACH ROW "
        "WHEN (NEW.extra_ids <> OLD.extra_ids)",
        "order_changed",
    ),
    (
        "publish_promo_code_change",
        "AFTER UPDATE OF promo_code_id ON registrations FOR EACH ROW "
        "WHEN (NEW.promo_code_id IS DISTINCT FROM OLD.promo_code_id)",
        "order_changed",
    ),
    (
        "publish_dues_settlement",
        "AFTER UPDATE OF status ON invoices FOR EACH ROW "
        "WHEN (NEW.revenue_category = 'memberships' AND OLD.status = 'open' "
        "AND NEW.status <> 'open')",
        "dues_settled",
    ),
]


def upgrade() -> None:
    op.execute(CREATE_PUBLISH_FUNCTION)
    for name, condition, event_type in TRIGGERS:
        op.execute(
            f"CREATE TRIGGER {name} {condition} "
            f"EXECUTE FUNCTION publish_household_event('{event_type}')"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION publish_household_event CASCADE")
