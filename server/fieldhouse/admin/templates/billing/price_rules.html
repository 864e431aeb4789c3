{# A section of a program's details. #}
{% import "ui.html" as ui %}
{% call ui.section("Prices", [("Edit prices", build_record_url("programs", record.id, "prices"))]) %}
  {% set membership_prices %}
    {%- for item in priced_membership_types %}{{ item }}, {{ record.get_price_cents(item.id) | money }}{{ "\n" }}{% else %}The regular price for all{% endfor -%}
  {% endset %}
  {% set extras %}
    {%- for extra in record.extras %}{{ extra.name }}, {{ extra.price_cents | money }}{{ "\n" }}{% else %}None{% endfor -%}
  {% endset %}
  {{ ui.detail_list([
    ("By membership", membership_prices),
    ("Siblings", record.sibling_discount_percent ~ "% off" if record.sibling_discount_percent else "No discount"),
    ("Extras", extras),
    ("Deposit", record.deposit_cents | money ~ ", balance due " ~ balance_due_date | date if record.deposit_cents else "None"),
    ("Childcare", "Yes" if record.is_childcare else "No"),
  ]) }}
{% endcall %}
