{% extends "list.html" %}

{% block subtitle %}Waivers and questionnaires that members sign when they register for a program.{% endblock %}
{% block search_hint %}Title{% endblock %}
{% block empty_text %}Add a waiver or questionnaire, then choose it in the programs that need it.{% endblock %}

{% block table %}
{% call(form) ui.table(["Form", "Branch", "Signed", "Version"], records, numeric=["Version"]) %}
  <td>{{ ui.record_link("forms", form) }}</td>
  <td>{{ form.branch }}</td>
  <td>{{ "Once a year" if form.is_annual else "At each registration" }}</td>
  <td class="numeric">{{ form.version }}</td>
{% endcall %}
{% endblock %}
