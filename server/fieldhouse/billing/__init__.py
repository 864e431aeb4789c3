"""Keeps invoices, payments, refunds and cards, and makes every call to the payment gateway."""
