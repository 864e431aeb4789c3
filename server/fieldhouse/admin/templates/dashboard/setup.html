{% extends "layout.html" %}

{% macro step(label, url, text, is_done) %}
<li>
  {{ ui.permitted_link(get_context(request), url, label) }}
  {% if is_done %}{{ ui.tag("Done", "success") }}{% endif %}
  <small>{{ text }}</small>
</li>
{% endmacro %}

{% block title %}Welcome to Fieldhouse{% endblock %}
{% block subtitle %}Once you have members, this page shows what needs your attention each day.{% endblock %}

{% block content %}
{% include "status/warnings.html" %}
{% call ui.section("Set up your center") %}
<ol class="item-list">
  {{ step("1. Add a branch", build_view_url("branches"), "Its name, address, time zone and currency.", context.branches) }}
  {{ step("2. Add membership types", build_view_url("membership-types"), "Such as Family, Adult and Senior.", has_membership_types) }}
  {{ step("3. Bring in your members", build_view_url("member-import", "new"), "From a spreadsheet. You can also add households one at a time.", false) }}
</ol>
{% endcall %}
{% endblock %}
