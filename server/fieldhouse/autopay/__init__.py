"""Keeps the consents to automatic payments and charges the invoices that they cover."""
