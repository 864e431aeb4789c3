{% extends "details.html" %}
{% import "billing/macros.html" as billing %}
{% set branch = record.invoice.branch %}

{% block title %}Refund of {{ record.amount_cents | money }}{% endblock %}
{% block subtitle %}{{ ui.status_tag(record.status) }} {{ branch }}{% endblock %}

{% block content %}
{{ ui.detail_list([
  ("Household", ui.household_link(context, record.invoice.household)),
  ("Invoice", billing.invoice_link(record.invoice)),
  ("Original payment", ui.record_link("payments", record.payment, record.payment | payment_method)),
  ("Refund method", billing.refund_destination(record)),
  ("Issued", record.created_at | local_datetime(branch.timezone)),
  ("Completed", record.completed_at and record.completed_at | local_datetime(branch.timezone)),
]) }}
{% endblock %}
