"""The front desk's door screen."""
