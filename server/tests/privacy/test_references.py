import re

from fieldhouse.admin.models import AuditEntry
from fieldhouse.core.database import Base, import_models
from fieldhouse.privacy.references import (
    ANONYMIZED_REFERENCES,
    DELETED_REFERENCES,
    RETAINED_REFERENCES,
)

# Retained too. The privacy domain cannot import the back office's models.
ADMIN_REFERENCES = (AuditEntry.unreached_person_ids,)


def is_reference(column):
    """Match the column name too, for references without a foreign key such as an id array."""
    target_tables = {foreign_key.column.table.name for foreign_key in column.foreign_keys}
    has_reference_name = re.search(r"(person|user|household)_ids?$", column.name)
    return has_reference_name or target_tables & {"persons", "users", "households"}


def test_deletion_request_handles_every_reference_to_a_person_user_or_household():
    import_models()
    references = {
        str(column)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if is_reference(column)
    }

    handled_references = {
        str(attribute.expression)
        for attribute in (
            *DELETED_REFERENCES,
            *ANONYMIZED_REFERENCES,
            *RETAINED_REFERENCES,
            *ADMIN_REFERENCES,
        )
    }

    assert references - handled_references == set(), "add to fieldhouse/privacy/references.py"
