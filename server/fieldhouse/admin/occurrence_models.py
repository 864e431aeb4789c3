"""Columns that triggers copy from an offering to its occurrences. The ORM does not map them.

With these, the list of sessions filters and searches one table, in the order of its index.
"""

from sqlalchemy import Column, Index, Table, Text, Uuid

from fieldhouse.catalog.models import Occurrence, OfferingKind
from fieldhouse.core.database import Base, create_enum_type

OCCURRENCE_KIND: Column[OfferingKind] = Column(
    "offering_kind", create_enum_type(OfferingKind), nullable=False
)
OCCURRENCE_BRANCH_ID = Column("offering_branch_id", Uuid(), nullable=False)
# The `build_search_text` of the title and of the instructor.
OCCURRENCE_SEARCH_TEXT = Column("search_text", Text(), nullable=False)

Table(
    Occurrence.__tablename__,
    Base.metadata,
    OCCURRENCE_KIND,
    OCCURRENCE_BRANCH_ID,
    OCCURRENCE_SEARCH_TEXT,
    Index(
        None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}
    ),
    extend_existing=True,
)
