import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Comment, Page, PortalMember } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SearchPageQueryDto } from '../http/page-query.dto';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { PortalMemberPageDto } from '../member/dto/member.dto';
import { CommentService } from './comment.service';
import {
  CommentDto,
  CommentPageDto,
  CommentQueryDto,
  CreateCommentDto,
  UpdateCommentDto,
} from './dto/comment.dto';

@Controller()
@Access('organization')
export class CommentController {
  constructor(private readonly commentService: CommentService) {}

  @Get('tasks/:id/comments')
  @Returns(CommentPageDto)
  listTaskComments(
    @CurrentGrant() grant: Grant,
    @IdParam() targetId: string,
    @Query() query: CommentQueryDto,
  ): Promise<Page<Comment>> {
    return this.commentService.listComments(grant, { targetType: 'task', targetId }, query);
  }

  @Post('tasks/:id/comments')
  @Returns(CommentDto)
  createTaskComment(
    @CurrentChange() change: UserChange,
    @IdParam() targetId: string,
    @Body() body: CreateCommentDto,
  ): Promise<Comment> {
    return this.commentService.createComment(change, { targetType: 'task', targetId }, body);
  }

  @Get('tasks/:id/mentionable')
  @Returns(PortalMemberPageDto)
  listTaskCandidates(
    @CurrentGrant() grant: Grant,
    @IdParam() targetId: string,
    @Query() query: SearchPageQueryDto,
  ): Promise<Page<PortalMember>> {
    return this.commentService.listCandidates(grant, { targetType: 'task', targetId }, query);
  }

  @Get('documents/:id/comments')
  @Returns(CommentPageDto)
  listDocumentComments(
    @CurrentGrant() grant: Grant,
    @IdParam() targetId: string,
    @Query() query: CommentQueryDto,
  ): Promise<Page<Comment>> {
    return this.commentService.listComments(grant, { targetType: 'document', targetId }, query);
  }

  @Post('documents/:id/comments')
  @Returns(CommentDto)
  createDocumentComment(
    @CurrentChange() change: UserChange,
    @IdParam() targetId: string,
    @Body() body: CreateCommentDto,
  ): Promise<Comment> {
    return this.commentService.createComment(change, { targetType: 'document', targetId }, body);
  }

  @Get('documents/:id/mentionable')
  @Returns(PortalMemberPageDto)
  listDocumentCandidates(
    @CurrentGrant() grant: Grant,
    @IdParam() targetId: string,
    @Query() query: SearchPageQueryDto,
  ): Promise<Page<PortalMember>> {
    return this.commentService.listCandidates(grant, { targetType: 'document', targetId }, query);
  }

  @Patch('comments/:id')
  @Returns(CommentDto)
  updateComment(
    @CurrentChange() change: UserChange,
    @IdParam() commentId: string,
    @Body() body: UpdateCommentDto,
  ): Promise<Comment> {
    return this.commentService.updateComment(change, commentId, body);
  }
}
