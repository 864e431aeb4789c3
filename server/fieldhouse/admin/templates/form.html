{% extends "layout.html" %}
{% import "fields.html" as fields %}

{% block title %}{{ page.label }}{% endblock %}
{% block back_link %}{{ ui.back_link(page.return_label, page.return_url) }}{% endblock %}

{% block content %}
<form class="form" method="post" enctype="multipart/form-data" novalidate {{ "data-unsaved" if has_unsaved_input is defined else "" }}>
  {{ ui.csrf_input(request) }}
  <input type="hidden" name="submission_key" value="{{ submission_key }}">
  {% if baseline is defined and baseline %}
  <input type="hidden" name="version" value="{{ baseline.version }}">
  <input type="hidden" name="field_digests" value="{{ baseline.field_digests | tojson | forceescape }}">
  {% endif %}
  {% if changes is defined %}{% include "edit_conflict.html" %}{% endif %}
  {% for error in form.form_errors %}
    {{ ui.notice(error, "danger") }}
  {% else %}
    {% if form.errors %}{{ ui.notice("Nothing was saved. Please check the marked fields.", "danger") }}{% endif %}
  {% endfor %}
  {% if page.get_description() %}<p class="prose">{{ page.get_description() }}</p>{% endif %}
  {% block summary %}{% endblock %}
  <div class="fields">
    {%- block form_fields %}{% for field in form %}{{ fields.render(field) }}{% endfor %}{% endblock -%}
  </div>
  <div class="buttons">
    {% block submit_buttons %}
    <button class="button primary {{ 'destructive' if page.is_destructive else '' }}">{{ page.submit_label or page.label }}</button>
    {% endblock %}
    {{ ui.button_link("Go back", page.return_url) }}
  </div>
  {% block after_buttons %}{% endblock %}
</form>
{% endblock %}
