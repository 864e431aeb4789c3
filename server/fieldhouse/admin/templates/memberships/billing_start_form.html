{% extends "preview_form.html" %}

{% block preview %}
{% if plan.unpriced_count %}
{{ ui.notice("Households left out because their type has no price: {:,}.".format(plan.unpriced_count), "warning") }}
{% endif %}
{% call ui.section("Check and confirm") %}
  {{ ui.detail_list([
    ("Branch", page.get_branch(form).name),
    ("Households", "{:,}".format(plan.household_count)),
    ("First invoices on", form.starts_on.data | date),
    ("Total of first invoices", plan.total_cents | money),
  ]) }}
{% endcall %}
{% endblock %}
