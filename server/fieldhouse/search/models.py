"""The indexes that only the members' search uses. The back office declares those of titles."""

from sqlalchemy import Index

from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.search import build_prose_search_text, create_search_index

Index(
    "ix_offerings_description_search",
    build_prose_search_text(Offering.description).label("description"),
    postgresql_using="gin",
    postgresql_ops={"description": "gin_trgm_ops"},
    postgresql_where=Offering.kind.in_([OfferingKind.PROGRAM, OfferingKind.EVENT]),
)
create_search_index("ix_spaces_search", [Space.name])
