"""Invoices, payments, refunds, saved cards and the payment gateway protocol."""
