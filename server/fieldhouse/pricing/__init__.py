"""Holds the price formula, promo codes and financial aid."""
