export { NewPostScreen as default } from '../../../../features/community/composer/new-post-screen';
