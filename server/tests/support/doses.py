from fieldhouse.core.clock import get_current_time


def build_dose(person, **overrides):
    return {
        "personId": str(person.id),
        "medication": "Albuterol",
        "dose": "2 puffs",
        "givenAt": get_current_time().isoformat(),
    } | overrides
