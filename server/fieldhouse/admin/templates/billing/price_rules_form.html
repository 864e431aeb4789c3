{% extends "form.html" %}
{% import "fields.html" as fields %}

{% block subtitle %}{{ page.record }} · Regular price {{ page.record.price_cents | money }}{% endblock %}

{% block form_fields %}
<h2>Price by membership</h2>
{% for field in form if field.name.startswith("membership_") %}{{ fields.render(field) }}{% endfor %}
{% for heading, names in [
  ("Discount and extras", ["sibling_discount_percent", "extras"]),
  ("Payment", ["deposit_cents", "balance_due_days", "is_childcare", "include_group"]),
] %}
  <h2>{{ heading }}</h2>
  {% for name in names if name in form %}{{ fields.render(form[name]) }}{% endfor %}
{% endfor %}
{% endblock %}
