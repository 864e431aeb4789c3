{% extends "preview_form.html" %}

{% block form_fields %}
  {% for title, names in [
    ("Household", ["name", "branch_id"]),
    ("Head of household", ["first_name", "last_name", "date_of_birth", "email", "phone", "should_invite", "people"]),
    ("Membership", ["membership_type_id", "starts_on", "payment"]),
  ] %}
    <h2>{{ title }}</h2>
    {% for name in names %}{{ fields.render(form[name]) }}{% endfor %}
  {% endfor %}
{% endblock %}

{% block preview %}
{% for warning in plan.warnings %}{{ ui.notice(warning.text, "warning", warning.link) }}{% endfor %}
{% call ui.section("Check and confirm") %}{{ ui.detail_list(plan.details) }}{% endcall %}
{% endblock %}
