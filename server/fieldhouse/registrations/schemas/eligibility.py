from fieldhouse.registrations.schemas.registrations import PersonEligibility


class OfferingEligibility(PersonEligibility):
    # With the household's rate and financial aid, before a sibling discount and extras.
    spot_price_cents: int
