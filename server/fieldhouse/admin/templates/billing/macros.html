{% import "ui.html" as ui %}

{% macro invoice_tag(invoice) -%}
{{ ui.status_tag("overdue" if invoice.is_overdue else invoice.status) }}
{%- endmacro %}

{# A draft belongs to an unfinished checkout and has no page. #}
{% macro invoice_link(invoice) -%}
{% if invoice.status == "draft" %}
{{ invoice.description }}<small>Checkout not completed</small>
{%- else %}
{{ ui.record_link("invoices", invoice, invoice.description) }}<small>{{ invoice.number }}</small>
{%- endif %}
{%- endmacro %}

{% macro payment_tag(payment) -%}
{{ ui.status_tag(payment.status) | trim }}{% if payment.failure_reason %}<small>{{ payment.failure_reason | label }}</small>{% endif %}
{%- endmacro %}

{% macro refund_destination(refund) -%}
{{ "At the front desk" if refund.status in ("due", "paid_out", "cancelled") else refund.payment | payment_method }}
{%- endmacro %}

{% macro refund_status(context, refund) %}
{{ ui.status_tag(refund.status) }}
{% set payout_url = build_record_url("refunds", refund.id, "pay-out") %}
{% if refund.status == "due" and context.can_open_view(payout_url) %}{{ ui.button_link("Pay out", payout_url) }}{% endif %}
{% endmacro %}

{# Needs an import with context, for the money filter. #}
{% macro invoice_table(invoices) %}
{% call(invoice) ui.table(["Invoice", "Status", "Total", "Balance"], invoices, "No invoices yet.", numeric=["Total", "Balance"]) %}
  <td>{{ ui.record_link("invoices", invoice, invoice.description) }}<small>{{ invoice.number }} · {{ invoice.issued_at | date }}</small></td>
  <td class="nowrap">
    {{ invoice_tag(invoice) }}
    {% if invoice.status == "open" %}{{ ui.button_link("Record payment", build_record_url("invoices", invoice.id, "record-payment")) }}{% endif %}
  </td>
  <td class="numeric">{{ invoice.total_cents | money }}</td>
  <td class="numeric">{{ invoice.balance_cents | money }}</td>
{% endcall %}
{% endmacro %}

{# Needs an import with context, for the money filter. #}
{% macro promo_discount(promo_code) -%}
{{ promo_code.percent ~ "% off" if promo_code.percent else promo_code.amount_cents | money ~ " off each spot" }}
{%- endmacro %}

{% macro promo_uses(promo_code, use_count) -%}
{{ use_count }}{% if promo_code.use_limit %} of {{ promo_code.use_limit }}{% endif %}
{%- endmacro %}
