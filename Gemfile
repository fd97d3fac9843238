source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16'

# Ruby 3.4 removed these CocoaPods dependencies from its default gems.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
