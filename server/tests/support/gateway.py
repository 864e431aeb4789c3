def list_charged_amounts(gateway):
    return [charge.amount_cents for charge in gateway.ledger.list_charges()]
